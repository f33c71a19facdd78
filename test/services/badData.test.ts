import { range } from '../rules/samples';
import { createDice } from '../scenario/dice';
import { failing, launch, OK, relaunch } from './rig';
import { phoneWithVersion1, VERSION_1 } from './storedVersion1';

const SCHEDULE_COUNT = JSON.parse(VERSION_1.schedules).schedules.length;

const placesIn = holder =>
    Object.entries(holder).flatMap(([key, value]) => [
        { holder, key },
        ...(value && typeof value === 'object' ? placesIn(value) : []),
    ]);

/** Swaps one value, at any depth, for one that no field of its type may hold. */
const mistype = (data, dice) => {
    const { holder, key } = dice.oneOf(placesIn(data));
    holder[key] = dice.oneOf([-1.5, [[]], { odd: [] }, typeof holder[key] === 'boolean' ? 'true' : true]);
    return data;
};

const newer = text => JSON.stringify({ ...JSON.parse(text), version: 2 });

const spoiled = key => {
    const text = VERSION_1[key];
    const dice = createDice(text.length);
    return [
        ...['', 'null', '[]', '{}', '{"version":1}', newer(text)],
        ...range(6).map(() => text.slice(0, dice.between(1, text.length - 1))),
        ...range(18).map(() => JSON.stringify(mistype(JSON.parse(text), dice))),
    ];
};

const launchWith = async (key, text, replaced) => {
    const phone = await phoneWithVersion1();
    await phone.billing.approve();
    const shields = phone.settings.read();
    phone.store.write(key, text);
    return { ...(await launch(phone, replaced?.(phone))), shields };
};

const tryEverything = async ({ app, phone, save }) => {
    await save('New');
    await app.remove('New');
    await app.setAppearance('light');
    await app.restore();
    await app.repair();
    await phone.stayAwakeUntil(phone.state.clock.now);
    await phone.tapPrimary({ app: 'app.social' });
};

test.each([
    ['entitlement', { unreadable: expect.any(String) }],
    ['appState', { preferencesUnreadable: true }],
    ['ledger', { ledgerUnreadable: true }],
])('a bad %s is reported and kept, and no shield drops', async (key, trouble) => {
    for (const text of spoiled(key)) {
        const session = await launchWith(key, text);
        await tryEverything(session);
        expect(session.phone.store.read(key)).toBe(text);
        expect({ text, ...session.shown() }).toMatchObject({ text, onboarded: true, troubles: trouble });
        expect(session.shieldedApps()).toEqual(expect.arrayContaining(session.shields.appTokens));
    }
});

test('bad schedules are never shown as fewer, and what can’t be read is kept', async () => {
    for (const text of spoiled('schedules')) {
        const session = await launchWith('schedules', text);
        await tryEverything(session);
        const { cards, troubles } = session.shown();
        const { store, settings } = session.phone.state;
        const untouched = store.schedules === text && store.plan === VERSION_1.plan;
        const accountedFor = troubles.unreadable
            ? untouched && settings.shields.appTokens.join() === session.shields.appTokens.join()
            : troubles.damagedSchedules === 1 && cards.length === SCHEDULE_COUNT - 1;
        expect({ text, accountedFor }).toEqual({ text, accountedFor: true });
    }
});

test.each(['plan', 'registration', 'wakeUp'])('a bad %s is rebuilt, and costs nothing', async key => {
    const sound = await launchWith(key, VERSION_1[key]);
    await tryEverything(sound);
    for (const text of spoiled(key)) {
        const session = await launchWith(key, text);
        expect(session.phone.store.read('plan')).toBe(sound.phone.store.read('plan'));
        await tryEverything(session);
        expect(session.phone.state.store).toEqual(sound.phone.state.store);
    }
});

test('data from a newer version is named as that, and nothing at all is written', async () => {
    const phone = await phoneWithVersion1();
    Object.entries(VERSION_1).forEach(([key, text]) => phone.store.write(key, newer(text)));
    const before = { ...phone.state.store };
    const session = await launch(phone);
    await phone.billing.refund();
    await tryEverything(session);
    expect(session.shown().troubles.unreadable).toBe('newer');
    expect(phone.state.store).toEqual(before);
});

test.each(['schedules', 'entitlement'])('%s that the store fails to read are not written over', async key => {
    const text = newer(VERSION_1[key]);
    const session = await launchWith(key, text, ({ ports }) => ({
        store: { read: asked => (asked === key ? failing() : ports.store.read(asked)) },
    }));
    await tryEverything(session);
    expect([session.shown().troubles.unreadable, session.phone.store.read(key)]).toEqual(['damaged', text]);
});

test('Retry opens data that has become readable again', async () => {
    const { phone, app, shown } = await launchWith('schedules', '');
    phone.store.write('schedules', VERSION_1.schedules);
    await app.refresh();
    expect([shown().troubles.unreadable, shown().cards.length]).toEqual([null, SCHEDULE_COUNT]);
});

test('one bad record keeps its fields and tokens through later saves, while the rest work', async () => {
    const book = JSON.parse(VERSION_1.schedules);
    book.schedules[1].startMin = 'late';
    const session = await launchWith('schedules', JSON.stringify(book));
    expect(await session.app.remove(book.schedules[0].id)).toEqual(OK);
    const { save, shown, phone, shieldedApps } = await relaunch(session);
    expect(await save('New')).toEqual(OK);

    expect([shown().troubles.damagedSchedules, shieldedApps()]).toEqual([1, ['a', 'app.social']]);
    expect(JSON.parse(phone.store.read('schedules')).schedules).toContainEqual({
        ...book.schedules[1],
        appTokens: ['app.video'],
        categoryTokens: ['category.games'],
    });
});
