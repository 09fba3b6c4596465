import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Android cannot read a value over 2 MB, so large data is split over keys. */
export const deviceStorage = createAsyncStorage('dialtide');
