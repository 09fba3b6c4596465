import NativeShare from 'react-native-share';
import type {Share} from '../../types/runtime';

export const shareFromPhone: Share = async content => {
  await NativeShare.open({...content, failOnCancel: false});
};
