import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAUSE_MAX_DAYS } from '../constants/limits';
import { PAUSE } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { useLook } from '../context/LookContext';
import { usePorts } from '../context/PortsContext';
import { useAttempt } from '../hooks/useAttempt';
import { useCard } from '../hooks/useCard';
import type { LocalDate } from '../types/time';
import { addDays, startOfDate } from '../utils/localTime';
import { dateText } from '../utils/timeText';
import Button from './Button';
import ListRow from './ListRow';
import MenuList from './MenuList';
import Words from './Words';

interface PauseOptionsProps {
    id: string;
}

const PauseOptions: React.FC<PauseOptionsProps> = ({ id }) => {
    const { DatePicker } = usePorts();
    const { scheme } = useLook();
    const blocker = useBlocker();
    const attempt = useAttempt();
    const today = useSnapshot(snapshot => snapshot.today);
    const skippableDate = useCard(id)?.skippableDate;
    const [chosenDate, setChosenDate] = useState<LocalDate>();
    const lastDay = chosenDate ?? addDays(today, 1);

    const handlePause = (through: LocalDate) => attempt(() => blocker.pause(id, through));

    if (skippableDate && !chosenDate) {
        return (
            <>
                <Words tone="inkSoft">{PAUSE.text}</Words>
                <MenuList>
                    <ListRow icon={SkipForward} title={PAUSE.skipToday} onPress={() => handlePause(skippableDate)} />
                    <ListRow
                        icon={CalendarDays}
                        title={PAUSE.chooseDate}
                        opens
                        onPress={() => setChosenDate(lastDay)}
                    />
                </MenuList>
            </>
        );
    }
    return (
        <>
            <Words tone="inkSoft">{PAUSE.dateText}</Words>
            <View style={styles.calendar}>
                <DatePicker
                    label={PAUSE.lastDay}
                    value={lastDay}
                    earliest={today}
                    latest={addDays(today, PAUSE_MAX_DAYS)}
                    scheme={scheme}
                    onChange={setChosenDate}
                />
            </View>
            <Button
                title={PAUSE.through(dateText(startOfDate(lastDay)))}
                variant="accent"
                onPress={() => handlePause(lastDay)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    calendar: { alignItems: 'center' },
});

export default PauseOptions;
