import {useIsRestoring, useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  dropPushTokenCall,
  savePushTokenCall,
  type PushService,
} from '../../types/push';
import type {Runtime} from '../../types/runtime';
import {call} from '../Apis/callables';
import {deviceStorage} from '../Store/deviceStorage';
import {useChoice} from '../Store/store';
import {useIsOffline} from './connectionService';
import {useRuntime} from './runtimeService';
import {useMemberSettings} from './settingsService';
import {showToast} from './toastService';

const TOKEN_KEY = 'pushToken';

async function dropToken({firebase}: Runtime, token: string) {
  await call(firebase.functions, dropPushTokenCall, {token});
  await deviceStorage.removeItem(TOKEN_KEY);
}

async function startPushes(runtime: Runtime, push: PushService) {
  const token = await push.register();
  const oldToken = await deviceStorage.getItem(TOKEN_KEY);
  if (oldToken && oldToken !== token) {
    await dropToken(runtime, oldToken);
  }
  // Noted first, so that the server never holds a token which this phone could forget to drop.
  await deviceStorage.setItem(TOKEN_KEY, token);
  await call(runtime.firebase.functions, savePushTokenCall, {
    token,
    platform: runtime.links.system.os,
  });
}

async function stopPushes(runtime: Runtime, push: PushService) {
  const token = await deviceStorage.getItem(TOKEN_KEY);
  if (token) {
    await Promise.allSettled([push.unregister(), dropToken(runtime, token)]);
  }
}

/**
 * Mounted once: this phone has a token on the server exactly while a member
 * who wants pushes is signed in. What fails is tried again on reconnecting.
 */
export function usePushWatch() {
  const runtime = useRuntime();
  const {push} = runtime;
  const uid = useChoice(state => state.device.uid);
  const isWanted = useMemberSettings().data?.pushLikes;
  const isOffline = useIsOffline();
  const isRestoring = useIsRestoring();

  const {mutate: inTurn} = useMutation({
    scope: {id: TOKEN_KEY},
    mutationFn: (step: () => Promise<void>) => step(),
  });

  useEffect(() => {
    if (push && !isRestoring) {
      inTurn(() => (isWanted ? startPushes : stopPushes)(runtime, push));
    }
  }, [inTurn, isOffline, isRestoring, isWanted, push, runtime, uid]);

  useEffect(() => push?.onReceive(({body}) => showToast({text: body})), [push]);
}
