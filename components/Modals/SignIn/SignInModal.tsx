import {useEffect, useRef, useState} from 'react';
import {releaseGate} from '../../../lib/Services/gateService';
import type {SignInStep} from '../../../lib/Services/signInService';
import type {Member} from '../../../types/account';
import type {ScreenProps} from '../../../types/navigation';
import {Page} from '../../Common/Page';
import {CodeStep} from './CodeStep';
import {CredentialsStep} from './CredentialsStep';
import {NewPasswordStep} from './NewPasswordStep';
import {ProfileStep} from './ProfileStep';

export const SignInModal = ({navigation}: ScreenProps<'SignIn'>) => {
  const [step, setStep] = useState<SignInStep>({name: 'credentials'});
  const member = useRef<Member>(null);

  // The waiting action may open another screen, so it runs once this one has gone.
  useEffect(() => () => releaseGate(member.current), []);

  const handleStep = (next: SignInStep) => {
    if (next.name !== 'done') {
      setStep(next);
    } else if (navigation.isFocused()) {
      member.current = next.member;
      navigation.goBack();
    }
  };

  return (
    <Page>
      {step.name === 'credentials' && <CredentialsStep onStep={handleStep} />}
      {step.name === 'code' && (
        <CodeStep request={step.request} onStep={handleStep} />
      )}
      {step.name === 'newPassword' && (
        <NewPasswordStep user={step.user} onStep={handleStep} />
      )}
      {step.name === 'profile' && (
        <ProfileStep user={step.user} onStep={handleStep} />
      )}
    </Page>
  );
};
