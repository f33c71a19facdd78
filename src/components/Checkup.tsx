import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, { Fragment, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { CHECKUP } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { usePorts } from '../context/PortsContext';
import { runCheckup } from '../rules/checkup';
import { momentOf, toLocal } from '../utils/localTime';
import { dateTimeText } from '../utils/timeText';
import Divider from './Divider';
import Glyph from './Glyph';
import Passage from './Passage';
import PermissionButtons from './PermissionButtons';
import RepairButton from './RepairButton';
import Row from './Row';
import Words from './Words';

const RESULTS = {
    passed: { icon: CircleCheck, tone: 'positive' },
    failed: { icon: TriangleAlert, tone: 'danger' },
    unknown: { icon: CircleQuestionMark, tone: 'inkSoft' },
} as const;

/** A wake-up happens in another process, which tells the app nothing. */
const RECHECK_MS = 2_000;

const Checkup: React.FC = () => {
    const { clock } = usePorts();
    const blocker = useBlocker();
    const snapshot = useSnapshot(whole => whole);
    const { lastWakeUp, uses24Hours } = snapshot;
    const lastWoken = lastWakeUp === null ? '' : ` ${CHECKUP.lastWakeUp(dateTimeText(lastWakeUp, uses24Hours))}`;

    useEffect(() => {
        blocker.refresh();
        const timer = setInterval(blocker.refresh, RECHECK_MS);
        return () => clearInterval(timer);
    }, [blocker]);

    return (
        <>
            {runCheckup(snapshot, toLocal(momentOf(clock))).map(({ subject, result }) => {
                const { title, ...findings } = CHECKUP.checks[subject];
                const finding = result === 'unknown' ? CHECKUP.cannotCheck : findings[result];
                return (
                    <Fragment key={subject}>
                        <Row role="group" aria-label={`${title}: ${CHECKUP[result]}`} style={styles.check}>
                            <Glyph {...RESULTS[result]} />
                            <Passage title={title} text={subject === 'wakeUp' ? finding + lastWoken : finding} />
                        </Row>
                        {result === 'failed' &&
                            (subject === 'permission' ? <PermissionButtons /> : <RepairButton subject={title} />)}
                    </Fragment>
                );
            })}
            <Divider />
            <Words role="heading" size="large" weight="heavy">
                {CHECKUP.outside}
            </Words>
            {CHECKUP.causes.map(cause => (
                <Passage key={cause.title} {...cause} />
            ))}
        </>
    );
};

const styles = StyleSheet.create({
    check: { alignItems: 'flex-start' },
});

export default Checkup;
