export const CATEGORIES = ['Social', 'Entertainment', 'Games', 'News', 'Shopping', 'Productivity'] as const;

export type Category = (typeof CATEGORIES)[number];

/** A made-up app or site. Its name, like a category's, serves as its token. */
export interface Listing {
    name: string;
    category: Category;
    layout: 'feed' | 'rows' | 'tiles' | 'board';
    heading: string;
    lines: readonly string[];
}

const listing = <Name extends string>(
    name: Name,
    category: Category,
    layout: Listing['layout'],
    heading: string,
    lines: string[] = [],
) => ({ name, category, layout, heading, lines });

export const APPS = [
    listing('Endless Feed', 'Social', 'feed', 'For you', [
        'The view was worth the climb',
        'Same hill, better light',
        'One last sunset, promise',
    ]),
    listing('Hot Takes', 'Social', 'rows', 'Trending', [
        'Cereal is a soup',
        'Mondays are fine, actually',
        'The book was worse',
        'Socks belong with sandals',
        'Stairs are underrated',
    ]),
    listing('Group Chat', 'Social', 'rows', 'Chats', [
        'Weekend plans',
        'Book club',
        'Five-a-side',
        'Third floor neighbours',
        'Family',
    ]),
    listing('Photo Wall', 'Social', 'tiles', 'Albums', ['Coast walk', 'First frost', 'Long weekend', 'Golden hour']),
    listing('Tiny Clips', 'Entertainment', 'feed', 'Up next', [
        'A sunrise in nine seconds',
        'Wait for the last hill',
        'Clouds, sped up',
    ]),
    listing('Next Episode', 'Entertainment', 'tiles', 'Keep watching', [
        'The Far Ridge',
        'Low Tide Motel',
        'Dust and Noon',
        'Seven Valleys',
    ]),
    listing('Earworms', 'Entertainment', 'tiles', 'Your mixes', [
        'Slow morning',
        'Deep focus',
        'Night drive',
        'Kitchen disco',
    ]),
    listing('Long Talks', 'Entertainment', 'rows', 'New episodes', [
        'Why bread rises',
        'A short history of the nap',
        'How tides work',
        'The last lighthouse',
    ]),
    listing('Gem Tumble', 'Games', 'board', 'Collect every gem'),
    listing('Star Sweep', 'Games', 'board', 'Sweep up the stars'),
    listing('Idle Patch', 'Games', 'board', 'Bring in the harvest'),
    listing('Pond Dash', 'Games', 'board', 'Catch every fish'),
    listing('Daily Churn', 'News', 'feed', 'Top stories', [
        'Hill path reopens after repairs',
        'A dry week lies ahead',
        'Valley votes for darker skies',
    ]),
    listing('Extra Time', 'News', 'rows', 'Results', [
        'Harbour 2, Uplands 1',
        'Old Mill 0, Riverside 0',
        'North End 3, Quarry 2',
        'Orchard 1, Ferry 4',
    ]),
    listing('Slow Pages', 'News', 'rows', 'Saved for later', [
        'In praise of doing nothing',
        'The town that lost its clock',
        'Walking without a map',
        'What moss knows',
    ]),
    listing('Full Trolley', 'Shopping', 'tiles', 'Prints on sale', [
        'Dawn, $18',
        'Dusk, $18',
        'High noon, $24',
        'Blue hour, $24',
    ]),
    listing('Last Bid', 'Shopping', 'rows', 'Ending soon', [
        'Brass desk lamp, $32',
        'Film camera, $58',
        'Oak stool, $21',
        'Box of old maps, $14',
    ]),
    listing('Snack Run', 'Shopping', 'rows', 'Order again', [
        'Noodle soup',
        'Falafel wrap',
        'Mushroom pizza',
        'Lemon tart',
    ]),
    listing('Inbox Pile', 'Productivity', 'rows', 'Unread', [
        'Agenda for the morning',
        'Your parcel is on its way',
        'Library books are due',
        'Re: Re: lunch?',
    ]),
    listing('Loose Notes', 'Productivity', 'rows', 'Notes', [
        'Groceries',
        'Gift ideas',
        'Things to fix',
        'Packing list',
    ]),
];

export type AppName = (typeof APPS)[number]['name'];

const WITH_A_SITE: AppName[] = ['Endless Feed', 'Tiny Clips', 'Daily Churn', 'Full Trolley'];

export const SITES = APPS.filter(({ name }) => WITH_A_SITE.includes(name)).map(app => ({
    name: `${app.name.replace(' ', '').toLowerCase()}.example`,
    category: app.category,
    app,
}));

export const namesIn = (listings: Pick<Listing, 'name' | 'category'>[], category: Category): string[] =>
    listings.filter(one => one.category === category).map(({ name }) => name);

export const CATEGORY_MEMBERS = Object.fromEntries(
    CATEGORIES.map(category => [category, namesIn([...APPS, ...SITES], category)]),
);
