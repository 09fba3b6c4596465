import {skipToken, useQuery} from '@tanstack/react-query';
import {doc, updateDoc} from 'firebase/firestore/lite';
import {useDispatch} from 'react-redux';
import {memberSettingsSchema, type MemberSettings} from '../../types/account';
import {CURRENCIES} from '../../types/money';
import {awaitFirestore, readDoc} from '../Apis/firestore';
import {currencyChosen} from '../Store/deviceSlice';
import {useChoice} from '../Store/store';
import {useMemberWrite} from './memberWriteService';
import {keptOffline} from './offlineCopyService';
import {memberKey} from './queryService';
import {useFirebase, useRuntime} from './runtimeService';
import {useMember} from './sessionService';

const settingsKey = (uid?: string) => memberKey(uid, 'settings');

export function useMemberSettings() {
  const {db} = useFirebase();
  const uid = useMember()?.uid;
  return useQuery({
    queryKey: settingsKey(uid),
    queryFn: uid
      ? () => readDoc(db, `members/${uid}`, memberSettingsSchema)
      : skipToken,
    ...keptOffline,
  });
}

export function useChangeSettings() {
  const {db} = useFirebase();
  return useMemberWrite<Partial<MemberSettings>, MemberSettings>({
    subject: 'settings',
    write: (change, {uid}) =>
      awaitFirestore(updateDoc(doc(db, 'members', uid), change)),
    queryKey: ({uid}) => settingsKey(uid),
    apply: (settings, change) => ({...settings, ...change}),
  });
}

/** The member's choice, else the guest's, else the region's where it has rates. */
export function useCurrency(): string {
  const {region} = useRuntime();
  const deviceChoice = useChoice(state => state.device.currency);
  const memberChoice = useMemberSettings().data?.currency;
  return (
    memberChoice ??
    deviceChoice ??
    (CURRENCIES.includes(region.currency) ? region.currency : 'USD')
  );
}

export function useChooseCurrency() {
  const member = useMember();
  const dispatch = useDispatch();
  const changeSettings = useChangeSettings();
  return (currency: string) => {
    const remember = () => dispatch(currencyChosen(currency));
    if (member) {
      changeSettings({currency}, remember);
    } else {
      remember();
    }
  };
}
