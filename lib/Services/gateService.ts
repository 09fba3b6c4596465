import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Member} from '../../types/account';
import {useMember} from './sessionService';

type MemberAction = (member: Member) => void;

// There is one Sign-in screen, so at most one action waits behind it.
let waitingAction: MemberAction | undefined;

/** Runs an action now for a member. A guest signs in first, and then it runs. */
export function useMemberGate() {
  const member = useMember();
  const navigation = useNavigation();
  return useCallback(
    (action: MemberAction) => {
      if (member) {
        action(member);
      } else {
        waitingAction = action;
        navigation.navigate('SignIn');
      }
    },
    [member, navigation],
  );
}

/** Sign-in calls this as it closes, with null when it was abandoned. */
export function releaseGate(member: Member | null) {
  const action = waitingAction;
  waitingAction = undefined;
  if (member) {
    action?.(member);
  }
}
