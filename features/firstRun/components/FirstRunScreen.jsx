import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/controls/Button';
import Background from '../../../components/screen/Background';
import { updateSettings } from '../../../stores/configStore';
import { useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';
import HomeChoiceList from '../../home/components/HomeChoiceList';
import { PERMISSIONS } from '../../permissions/permissions';
import { finishFirstRun } from '../finishFirstRun';
import { getNextStep } from '../utils/steps';
import PermissionStep from './PermissionStep';
import StepLayout from './StepLayout';

export default function FirstRunScreen() {
    const [step, setStep] = useState('welcome');

    function showNextStep() {
        const nextStep = getNextStep(step, useHomeStore.getState());
        if (nextStep) {
            setStep(nextStep);
        } else {
            finishFirstRun();
        }
    }

    function handleGrant() {
        if (step === 'camera') {
            updateSettings({ wakeCamera: true });
        }
        showNextStep();
    }

    return (
        <View style={styles.screen}>
            <Background />
            {step in PERMISSIONS ? (
                <PermissionStep key={step} name={step} onGrant={handleGrant} onSkip={showNextStep} />
            ) : (
                <StepLayout
                    key={step}
                    step={step}
                    actions={
                        <Button
                            variant="primary"
                            label={getText(step === 'welcome' ? 'firstRun.start' : 'common.continue')}
                            onPress={showNextStep}
                        />
                    }
                >
                    {step === 'chooseHome' && <HomeChoiceList />}
                </StepLayout>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
