import Slider from '../../../components/controls/Slider';
import DeviceNotice from '../../../components/feedback/DeviceNotice';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import Sheet from '../../../components/overlay/Sheet';
import useTheme from '../../../hooks/useTheme';
import { isResponding } from '../../../utils/deviceStatus';
import { getText } from '../../../utils/i18n';
import { useIsPremium } from '../../premium/entitlementStore';
import { requirePremium } from '../../premium/requirePremium';
import useLight from '../hooks/useLight';
import { setBrightness } from '../lightActions';
import { getLightsColor } from '../utils/lampColor';
import { canWrite, formatLightValue, getLightLevel, summarizeLights } from '../utils/lightState';
import ColorWheel from './ColorWheel';
import LightSwitchRow from './LightSwitchRow';
import WhiteTemperatureSlider from './WhiteTemperatureSlider';

/** Returns the lamp whose value a control shows: one that can set `characteristicName`, responding if possible. */
function findLampWith(snapshots, characteristicName) {
    const lamps = snapshots.filter((snapshot) => canWrite(snapshot, characteristicName));
    return lamps.find(isResponding) ?? lamps[0];
}

export default function LightPanel({ id, title, onClose }) {
    const theme = useTheme();
    const isPremium = useIsPremium();
    const { device, snapshots } = useLight(id);
    const summary = summarizeLights(snapshots);
    const dimmableLamp = findLampWith(snapshots, 'brightness');
    const whiteLamp = findLampWith(snapshots, 'colorTemperature');
    const colorLamp = findLampWith(snapshots, 'hue');

    return (
        <Sheet title={title} subtitle={device?.roomName} onClose={onClose}>
            <DeviceNotice snapshots={snapshots} />
            <ListSection>
                <LightSwitchRow id={id} title={getText('lights.power')} />
            </ListSection>
            {dimmableLamp && (
                <Slider
                    label={getText('lights.brightness')}
                    value={getLightLevel(summary)}
                    valueText={formatLightValue(summary)}
                    color={summary.isOn ? getLightsColor(snapshots, theme) : theme.fillStrong}
                    isDisabled={!isResponding(dimmableLamp)}
                    onChange={(percent) => setBrightness(id, percent)}
                />
            )}
            {isPremium && whiteLamp && <WhiteTemperatureSlider id={id} snapshot={whiteLamp} />}
            {isPremium && colorLamp && <ColorWheel id={id} snapshot={colorLamp} />}
            {!isPremium && (whiteLamp || colorLamp) && (
                <ListSection>
                    <ListRow
                        icon="palette"
                        iconColor={theme.accent}
                        title={getText(colorLamp ? 'lights.color' : 'lights.whiteTemperature')}
                        value={getText('status.premiumRequired')}
                        onPress={() => requirePremium('lightColor')}
                    />
                </ListSection>
            )}
            {device?.type === 'group' && (
                <ListSection title={getText('lights.members')}>
                    {snapshots.map((member) => (
                        <LightSwitchRow key={member.id} id={member.id} title={member.device?.name} />
                    ))}
                </ListSection>
            )}
        </Sheet>
    );
}
