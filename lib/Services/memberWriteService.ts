import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {Member} from '../../types/account';
import {refuseWhenOffline} from './connectionService';
import {useMemberGate} from './gateService';
import {showFailure} from './toastService';

interface MemberWrite<Input, Cached> {
  /** Writes of one subject run in turn, so that quick taps land in order. */
  subject: string;
  write(input: Input, member: Member): Promise<unknown>;
  /** The cached data that shows the change before the server has answered. */
  queryKey(member: Member): QueryKey;
  apply(cached: Cached, input: Input): Cached;
}

/** One tap's write: member gate, offline refusal, optimistic update, and rollback with a message. */
export function useMemberWrite<Input, Cached>({
  subject,
  write,
  queryKey,
  apply,
}: MemberWrite<Input, Cached>) {
  const queryClient = useQueryClient();
  const withMember = useMemberGate();

  const {mutate} = useMutation({
    mutationKey: [subject],
    scope: {id: subject},
    mutationFn: ({
      input,
      member,
    }: {
      input: Input;
      member: Member;
      onDone?: () => void;
    }) => write(input, member),
    async onMutate({input, member}) {
      refuseWhenOffline();
      const key = queryKey(member);
      const wasLoading =
        queryClient.isFetching({queryKey: key, exact: true}) > 0;
      await queryClient.cancelQueries({queryKey: key, exact: true});
      const before = queryClient.getQueryData<Cached>(key);
      if (before !== undefined) {
        queryClient.setQueryData(key, apply(before, input));
      }
      return {before, needsReload: wasLoading || before === undefined};
    },
    onSuccess: (_result, {onDone}) => onDone?.(),
    onError(error, {member}, undo) {
      showFailure(error);
      if (undo?.before === undefined) {
        return;
      }
      // Writes still in the queue were applied on top of this one, so they are applied again without it.
      let cached: Cached = undo.before;
      for (const {state} of queryClient
        .getMutationCache()
        .findAll({mutationKey: [subject], status: 'pending'})) {
        const queued = state.context as {before?: Cached} | undefined;
        if (queued && queued !== undo) {
          queued.before = cached;
          cached = apply(cached, (state.variables as {input: Input}).input);
        }
      }
      queryClient.setQueryData(queryKey(member), cached);
    },
    onSettled(_result, error, {member}, undo) {
      // A write that timed out may still have landed.
      if (undo && (error || undo.needsReload)) {
        queryClient.invalidateQueries({
          queryKey: queryKey(member),
          exact: true,
        });
      }
    },
  });

  return useCallback(
    (input: Input, onDone?: () => void) =>
      withMember(member => mutate({input, member, onDone})),
    [mutate, withMember],
  );
}
