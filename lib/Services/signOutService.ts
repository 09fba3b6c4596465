import {useMutation} from '@tanstack/react-query';
import {signOut} from 'firebase/auth';
import {useFirebase} from './runtimeService';
import {showFailure} from './toastService';

export function useSignOut() {
  const {auth} = useFirebase();
  return useMutation({mutationFn: () => signOut(auth), onError: showFailure});
}
