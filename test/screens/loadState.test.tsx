import {fireEvent, screen} from '@testing-library/react-native';
import {LoadState} from '../../components/Common/LoadState';
import {Failure} from '../../types/failure';
import {renderPart} from '../support/render';

test('shows a skeleton while loading', async () => {
  await renderPart(<LoadState query={{error: null, isFetching: true}} />);
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('says why a load failed and offers Retry', async () => {
  const refetch = jest.fn();
  await renderPart(
    <LoadState query={{error: new Failure('common/unreachable'), refetch}} />,
  );
  expect(screen.getByText(/couldn’t reach Dialtide/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps a developer’s error message off the screen', async () => {
  await renderPart(<LoadState query={{error: new Error('ECONNRESET')}} />);
  expect(screen.queryByText(/ECONNRESET/)).toBeNull();
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});
