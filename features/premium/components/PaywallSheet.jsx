import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/controls/Button';
import Notice from '../../../components/feedback/Notice';
import Sheet from '../../../components/overlay/Sheet';
import useTheme from '../../../hooks/useTheme';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import useBillingAction from '../hooks/useBillingAction';
import useOffer from '../hooks/useOffer';
import PremiumFeatureList from './PremiumFeatureList';

/** Closes with true once a purchase or a restore grants Premium. */
export default function PaywallSheet({ feature, onClose }) {
    const theme = useTheme();
    const { billing } = useServices();
    const { status, offer, reloadOffer } = useOffer(billing);
    const { runAction, pendingAction, notice } = useBillingAction(() => onClose(true));
    const getActionProps = (action) => ({
        isBusy: pendingAction === action,
        isDisabled: pendingAction !== null,
        onPress: () => runAction(action),
    });

    return (
        <Sheet title={getText('premium.title')} subtitle={getText('premium.tagline')} onClose={onClose}>
            <PremiumFeatureList highlightedFeature={feature ?? 'limits'} />
            <View style={styles.purchase}>
                {status === 'loading' && (
                    <ActivityIndicator
                        aria-label={getText('common.loading')}
                        color={theme.text}
                        style={styles.spinner}
                    />
                )}
                {status === 'unavailable' && (
                    <Notice severity="warning" message={getText('premium.problems.unavailable')} />
                )}
                {status === 'failed' && (
                    <Notice
                        severity="error"
                        message={getText('premium.problems.offerFailed')}
                        actionLabel={getText('common.retry')}
                        onAction={reloadOffer}
                    />
                )}
                {notice && <Notice {...notice} />}
                {offer && (
                    <>
                        <AppText variant="heading" style={styles.centered}>
                            {getText(offer.hasTrial ? 'premium.priceWithTrial' : 'premium.price', {
                                price: offer.price,
                            })}
                        </AppText>
                        <Button
                            variant="primary"
                            label={getText(offer.hasTrial ? 'premium.startTrial' : 'premium.subscribe')}
                            {...getActionProps('purchase')}
                        />
                        <AppText variant="caption" isSecondary style={styles.centered}>
                            {getText('premium.terms')}
                        </AppText>
                    </>
                )}
                {billing && (
                    <Button
                        variant="plain"
                        isCompact
                        label={getText('premium.restore')}
                        {...getActionProps('restore')}
                    />
                )}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    purchase: { gap: 10 },
    spinner: { height: 128 },
    centered: { textAlign: 'center' },
});
