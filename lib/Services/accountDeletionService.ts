import {useMutation} from '@tanstack/react-query';
import {signOut} from 'firebase/auth';
import {deleteAccountCall} from '../../types/accountDeletion';
import {call} from '../Apis/callables';
import {refuseWhenOffline} from './connectionService';
import {useFirebase} from './runtimeService';

export function useDeleteAccount(onDeleted: () => void) {
  const {auth, functions} = useFirebase();
  return useMutation({
    async mutationFn(handle: string) {
      refuseWhenOffline();
      await call(functions, deleteAccountCall, {handle});
      await signOut(auth);
    },
    onSuccess: onDeleted,
  });
}
