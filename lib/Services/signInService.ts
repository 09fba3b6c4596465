import {useMutation, useQueryClient} from '@tanstack/react-query';
import {FirebaseError} from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
  type User,
} from 'firebase/auth';
import {useRef} from 'react';
import type {z} from 'zod/v3';
import {
  createProfileCall,
  redeemCodeCall,
  sendCodeCall,
  type Member,
} from '../../types/account';
import {Failure, type FailureReason} from '../../types/failure';
import type {LocalFile} from '../../types/media';
import {call} from '../Apis/callables';
import {withDeadline} from '../Helpers/deadlineHelper';
import {SECOND} from '../Helpers/timeHelper';
import {useSaveAvatar} from './ownProfileService';
import {useFirebase} from './runtimeService';
import {memberQuery} from './sessionService';
import {showFailure} from './toastService';

export interface CodeRequest {
  email: string;
  /** Typed at sign-up. It becomes the account's password once the code proves the address. */
  password?: string;
  isReset?: boolean;
}

export type SignInStep =
  | {name: 'credentials'}
  | {name: 'code'; request: CodeRequest}
  | {name: 'newPassword'; user: User}
  | {name: 'profile'; user: User}
  | {name: 'done'; member: Member};

export type OnStep = (step: SignInStep) => void;

const AUTH_DEADLINE_MS = 15 * SECOND;
const ADDRESS_IN_USE = 'auth/email-already-in-use';
const AUTH_REASONS: Record<string, FailureReason> = {
  'auth/invalid-credential': 'account/credentials',
  'auth/wrong-password': 'account/credentials',
  'auth/user-not-found': 'account/credentials',
  'auth/invalid-email': 'account/emailFormat',
  'auth/weak-password': 'account/passwordLength',
  'auth/too-many-requests': 'common/tooOften',
  'auth/network-request-failed': 'common/unreachable',
};

function awaitAuth<T>(request: Promise<T>): Promise<T> {
  return withDeadline(request, AUTH_DEADLINE_MS).catch((error: unknown) => {
    const reason = error instanceof FirebaseError && AUTH_REASONS[error.code];
    throw reason ? new Failure(reason) : error;
  });
}

function useStepAfterSignIn() {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  return async (user: User): Promise<SignInStep> => {
    const member = await queryClient.fetchQuery({
      ...memberQuery(db, user.uid),
      staleTime: 0,
    });
    return member ? {name: 'done', member} : {name: 'profile', user};
  };
}

export function useSendCode(onStep?: OnStep) {
  const {functions} = useFirebase();
  return useMutation({
    mutationFn: ({email}: CodeRequest) =>
      call(functions, sendCodeCall, {email}),
    onSuccess: (_sent, request) => onStep?.({name: 'code', request}),
  });
}

export function usePasswordSignIn(onStep: OnStep) {
  const {auth, functions} = useFirebase();
  const stepAfterSignIn = useStepAfterSignIn();
  return useMutation({
    async mutationFn({
      email,
      password,
      isSignUp,
    }: {
      email: string;
      password: string;
      isSignUp: boolean;
    }): Promise<SignInStep> {
      if (isSignUp) {
        // A known address gets a code like any other, so the screen gives nothing away.
        await awaitAuth(
          createUserWithEmailAndPassword(auth, email, password),
        ).catch((error: unknown) => {
          if (
            !(error instanceof FirebaseError && error.code === ADDRESS_IN_USE)
          ) {
            throw error;
          }
        });
      } else {
        const {user} = await awaitAuth(
          signInWithEmailAndPassword(auth, email, password),
        );
        if (user.emailVerified) {
          return stepAfterSignIn(user);
        }
      }
      await call(functions, sendCodeCall, {email});
      return {name: 'code', request: {email, password}};
    },
    onSuccess: step => onStep(step),
  });
}

export function useRedeemCode(
  {email, password, isReset}: CodeRequest,
  onStep: OnStep,
) {
  const {auth, functions} = useFirebase();
  const stepAfterSignIn = useStepAfterSignIn();
  // A code works once, so a retry after a later step failed reuses its token.
  const token = useRef<string>(null);
  return useMutation({
    async mutationFn(code: string): Promise<SignInStep> {
      token.current ??= (
        await call(functions, redeemCodeCall, {email, code})
      ).token;
      const {user} = await awaitAuth(
        signInWithCustomToken(auth, token.current),
      );
      if (password) {
        await awaitAuth(updatePassword(user, password));
      }
      return isReset ? {name: 'newPassword', user} : stepAfterSignIn(user);
    },
    onSuccess: step => onStep(step),
  });
}

/** With no password, the member keeps the old one and carries on. */
export function useSetPassword(user: User, onStep: OnStep) {
  const stepAfterSignIn = useStepAfterSignIn();
  return useMutation({
    async mutationFn(password: string | null) {
      if (password) {
        await awaitAuth(updatePassword(user, password));
      }
      return stepAfterSignIn(user);
    },
    onSuccess: step => onStep(step),
  });
}

export function useCreateProfile(
  user: User,
  avatar: LocalFile | null,
  onStep: OnStep,
) {
  const {functions} = useFirebase();
  const saveAvatar = useSaveAvatar();
  const stepAfterSignIn = useStepAfterSignIn();
  return useMutation({
    async mutationFn(profile: z.input<typeof createProfileCall.input>) {
      await call(functions, createProfileCall, profile);
      if (avatar) {
        // The profile exists by now, so an optional photo must not hold up the sign-in.
        await saveAvatar(user.uid, avatar).catch(() =>
          showFailure(new Failure('profile/avatarSkipped')),
        );
      }
      return stepAfterSignIn(user);
    },
    onSuccess: step => onStep(step),
  });
}
