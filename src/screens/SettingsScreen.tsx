import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import Checkup from '../components/Checkup';
import Choices from '../components/Choices';
import Divider from '../components/Divider';
import ListRow from '../components/ListRow';
import Passage from '../components/Passage';
import PermissionButtons from '../components/PermissionButtons';
import RemoveAllButton from '../components/RemoveAllButton';
import ScreenBody from '../components/ScreenBody';
import ScreenFrame from '../components/ScreenFrame';
import Words from '../components/Words';
import { ABOUT, CHECKUP, COMMON, PRICING, PURCHASE_RESULTS, SETTINGS } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { useDialog } from '../context/DialogContext';
import { useNotify } from '../context/NoticeContext';
import { usePorts } from '../context/PortsContext';
import { useAttempt } from '../hooks/useAttempt';
import { usePermitted } from '../hooks/usePermitted';
import { SPACE } from '../theme/tokens';
import type { RouteProps } from '../types/navigation';
import type { Appearance } from '../types/snapshot';

const APPEARANCES: Appearance[] = ['dark', 'light', 'system'];

const SettingsScreen: React.FC<RouteProps<'Settings'>> = ({ navigation }) => {
    const { device } = usePorts();
    const blocker = useBlocker();
    const dialog = useDialog();
    const notify = useNotify();
    const attempt = useAttempt();
    const permitted = usePermitted();
    const pro = useSnapshot(snapshot => snapshot.pro);
    const appearance = useSnapshot(snapshot => snapshot.appearance);

    const handleCheckup = () => dialog.open({ title: CHECKUP.title, content: <Checkup /> });

    const handleAbout = () =>
        dialog.open({
            title: ABOUT.title,
            subject: ABOUT.version(device.appVersion),
            content: ABOUT.topics.map(topic => <Passage key={topic.title} {...topic} />),
        });

    const handleRestore = async () => {
        const result = await blocker.restore();
        if (result !== 'cancelled') {
            notify({ text: PURCHASE_RESULTS[result], kind: result === 'purchased' ? 'done' : 'warning' });
        }
    };

    return (
        <ScreenFrame title={SETTINGS.title} onBack={navigation.goBack}>
            <ScreenBody style={styles.page}>
                <ListRow icon={Hourglass} title={SETTINGS.permission}>
                    <Words weight="semibold" tone={permitted ? 'positive' : 'caution'}>
                        {permitted ? SETTINGS.allowed : SETTINGS.notAllowed}
                    </Words>
                </ListRow>
                {!permitted && (
                    <>
                        <View style={styles.block}>
                            <PermissionButtons />
                        </View>
                        <Divider />
                    </>
                )}
                <ListRow icon={CircleQuestionMark} title={CHECKUP.title} opens onPress={handleCheckup} />
                <ListRow icon={CircleCheck} title={SETTINGS.plan}>
                    <Words weight="semibold" tone={pro ? 'positive' : 'inkSoft'}>
                        {pro ? COMMON.pro : PRICING.free}
                    </Words>
                </ListRow>
                {!pro && (
                    <ListRow
                        icon={LockOpen}
                        title={SETTINGS.unlockPro}
                        opens
                        onPress={() => navigation.navigate('Paywall', {})}
                    />
                )}
                <ListRow icon={RotateCcw} title={SETTINGS.restore} onPress={handleRestore} />
                <ListRow icon={Info} title={ABOUT.title} opens onPress={handleAbout} />
                <View style={styles.block}>
                    <Words size="large">{SETTINGS.appearance}</Words>
                    <Choices
                        label={SETTINGS.appearance}
                        options={APPEARANCES}
                        chosen={appearance}
                        titleOf={option => SETTINGS.appearances[option]}
                        onChoose={option => attempt(() => blocker.setAppearance(option))}
                    />
                </View>
                <Divider />
                <View style={[styles.block, styles.last]}>
                    <RemoveAllButton onRemoved={() => navigation.popTo('Home')} />
                    <Words size="small" tone="inkSoft" centered>
                        {SETTINGS.removeAllText}
                    </Words>
                </View>
            </ScreenBody>
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({
    page: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
    block: { gap: SPACE.tight, padding: SPACE.base },
    last: { marginTop: 'auto' },
});

export default SettingsScreen;
