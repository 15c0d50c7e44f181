import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FamilyHero } from '../../components/device/FamilyHero';
import { IconButton } from '../../components/IconButton';
import { ActionBar, Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { isDeviceFamily, type DeviceFamily } from '../../constants/deviceFamilies';
import { useDependencies } from '../../context/DependenciesContext';
import { useAppDispatch } from '../../hooks/useRedux';
import { describeModel } from '../../i18n/descriptions';
import { connectDevice, type ConnectFailure } from '../../services/connection/connectDevice';
import type { RootScreenProps } from '../../types/navigation';
import { ConnectFailureBanner } from './components/ConnectFailureBanner';
import { JoinSteps } from './components/JoinSteps';
import { NetworkNameCard } from './components/NetworkNameCard';

export const ConnectScreen = ({ navigation, route }: RootScreenProps<'Connect'>) => {
  const { family } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies().platformModules;
  const scrollRef = useRef<ScrollView>(null);
  const [isChecking, setIsChecking] = useState(false);
  const [failure, setFailure] = useState<ConnectFailure | null>(null);

  const checkFamily = async (expectedFamily: DeviceFamily) => {
    navigation.setParams({ family: expectedFamily });
    setFailure(null);
    setIsChecking(true);
    const result = await dispatch(connectDevice(expectedFamily));
    setIsChecking(false);
    if (result.outcome !== 'connected') {
      haptics.trigger('notificationError');
      setFailure(result);
    } else if (navigation.isFocused()) {
      navigation.replace('DeviceHub', { deviceId: result.deviceId });
    }
  };

  const otherFamily =
    failure?.outcome === 'wrongModel' && isDeviceFamily(failure.model) ? failure.model : null;
  const checkLabel = failure ? t('common.retry') : t('connect.check');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('connect.title')}
          iconButtons={
            <IconButton
              icon="information-circle-outline"
              label={t('connect.aboutDevice')}
              onPress={() => navigation.navigate('AboutDevice', { family })}
            />
          }
        />
      }
      footer={
        <ActionBar>
          <ButtonRow>
            <Button
              label={isChecking ? t('connect.checking') : checkLabel}
              icon={failure ? 'refresh' : undefined}
              variant={otherFamily ? 'secondary' : 'primary'}
              isLoading={isChecking}
              onPress={() => checkFamily(family)}
            />
            {otherFamily && (
              <Button
                label={t('connect.switchModel', { model: describeModel(otherFamily) })}
                onPress={() => checkFamily(otherFamily)}
              />
            )}
          </ButtonRow>
        </ActionBar>
      }
    >
      <ScrollContent
        ref={scrollRef}
        // On a small phone, the banner appears below the visible area.
        onContentSizeChange={() => failure && scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <FamilyHero family={family} />
        <NetworkNameCard family={family} />
        <JoinSteps />
        {failure && <ConnectFailureBanner family={family} failure={failure} />}
      </ScrollContent>
    </Screen>
  );
};
