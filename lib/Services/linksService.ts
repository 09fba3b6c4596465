import {Failure} from '../../types/failure';
import {useRuntime} from './runtimeService';
import {showFailure} from './toastService';

export function useOpenOutside() {
  const {links} = useRuntime();
  return (url: string) =>
    links.open(url).catch(() => showFailure(new Failure('common/noApp')));
}
