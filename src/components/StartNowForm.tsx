import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { START_NOW_MINUTES } from '../constants/limits';
import { INVALID, OVERVIEW, START_NOW } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAttempt } from '../hooks/useAttempt';
import { useNow } from '../hooks/useNow';
import { SPACE } from '../theme/tokens';
import type { Schedule } from '../types/schedule';
import { MINUTE_MS, toLocal } from '../utils/localTime';
import { lengthText, timeText } from '../utils/timeText';
import Button from './Button';
import Choices from './Choices';
import Problem from './Problem';
import Stepper from './Stepper';
import Words from './Words';

const USUAL_LENGTHS = [15, 30, 60, 120, 240, 480];

interface StartNowFormProps {
    schedule: Schedule;
}

const StartNowForm: React.FC<StartNowFormProps> = ({ schedule: { id, name } }) => {
    const blocker = useBlocker();
    const attempt = useAttempt();
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const moment = useNow(MINUTE_MS);
    const [minutes, setMinutes] = useState(60);
    const [limitMet, setLimitMet] = useState<number>();
    useAnnouncement(lengthText(minutes));

    const handleStart = () => attempt(confirmed => blocker.startNow(id, minutes, confirmed), name);

    return (
        <>
            <Words tone="inkSoft">{START_NOW.text}</Words>
            <Stepper
                label={START_NOW.length}
                value={minutes}
                range={START_NOW_MINUTES}
                step={15}
                onChange={setMinutes}
                onLimit={() => setLimitMet(minutes)}>
                <View accessible role="status" style={styles.length}>
                    <Words size="title" weight="heavy" centered>
                        {lengthText(minutes)}
                    </Words>
                    <Words tone="inkSoft" centered>
                        {OVERVIEW.until(timeText(toLocal(moment, moment.now + minutes * MINUTE_MS), uses24Hours))}
                    </Words>
                </View>
            </Stepper>
            {limitMet === minutes && <Problem text={INVALID.startNowLength} tone="caution" />}
            <Choices
                label={START_NOW.length}
                options={USUAL_LENGTHS}
                chosen={minutes}
                titleOf={lengthText}
                onChoose={setMinutes}
            />
            <Button title={START_NOW.start} variant="go" large onPress={handleStart} />
        </>
    );
};

const styles = StyleSheet.create({
    length: { flex: 1, paddingVertical: SPACE.tight },
});

export default StartNowForm;
