import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { parsePhoneNumber } from '../../domain/care/phoneNumber';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { Button } from '../Button';

/** Dials the care team, or opens the emergency card's form when no number is stored. */
export function CallTeamButton(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { system } = useDependencies();
  const { teamPhone } = useProfile();
  const showToast = useToast();
  const callAction = useAction(
    (dialString: string) => system.dialPhoneNumber(dialString),
    {
      onError: () =>
        showToast({
          message: t('care.emergency.callFailed', { phone: teamPhone ?? '' }),
          isError: true,
        }),
    },
  );
  const dialString = teamPhone && parsePhoneNumber(teamPhone);

  return dialString ? (
    <Button
      icon="phone"
      label={t('care.emergency.call')}
      onPress={() => callAction.run(dialString)}
    />
  ) : (
    <Button
      icon="phone-plus"
      label={t('care.emergency.addPhone')}
      onPress={() => navigation.navigate('EmergencyCardForm')}
    />
  );
}
