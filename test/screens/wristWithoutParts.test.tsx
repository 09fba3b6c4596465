import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {act, screen} from '@testing-library/react-native';
import {ProfileHeader} from '../../components/Account/ProfileHeader';
import {SettingsScreen} from '../../components/Account/SettingsScreen';
import {ComposeModal} from '../../components/Modals/Compose/ComposeModal';
import {WristFeedScreen} from '../../components/Wrist/WristFeedScreen';
import {postsKey} from '../../lib/Services/postsService';
import {memberKey} from '../../lib/Services/queryService';
import {signedIn} from '../../lib/Store/deviceSlice';
import {renderPart} from '../support/render';

const Tab = createBottomTabNavigator();
const MEMBER = {uid: 'me', handle: 'lume_fan', avatarPath: null};
const PARTS = {media: {urlFor: path => path}, push: {}};

jest.useFakeTimers({advanceTimers: true});

async function renderAsMember(part, runtime, member = MEMBER) {
  const {store} = await renderPart(part, {
    runtime,
    cache: [
      [memberKey('me', 'profile'), member],
      [memberKey('me', 'settings'), {currency: 'USD', pushLikes: true}],
      [
        postsKey('me', 'list', {kind: 'latest'}),
        {pages: [{posts: [], next: null}], pageParams: [null]},
      ],
    ],
  });
  await act(async () => store.dispatch(signedIn('me')));
}

test.each([
  [{}, MEMBER, /can’t share photos/],
  [PARTS, {...MEMBER, isBanned: true}, /can no longer post/],
])(
  'Compose says why posting is not available (%#)',
  async (runtime, member, why) => {
    await renderAsMember(<ComposeModal navigation={{}} />, runtime, member);
    expect(screen.getByText(why)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Post'})).toBeNull();
  },
);

describe.each([
  ['with', PARTS, 1, 'Be the first to post'],
  ['without', {}, 0, 'Posting isn’t available'],
])('%s a MediaStore and a PushService', (_name, runtime, offered, prompt) => {
  test(`an empty feed says: ${prompt}`, async () => {
    await renderAsMember(
      <Tab.Navigator>
        <Tab.Screen name="Wrist" component={WristFeedScreen} />
      </Tab.Navigator>,
      runtime,
    );
    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  test(`there is ${offered} avatar upload and ${offered} push toggle`, async () => {
    await renderAsMember(
      <>
        <ProfileHeader member={MEMBER} />
        <SettingsScreen />
      </>,
      runtime,
    );
    expect(screen.getByText('E-mail price alerts')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText('Add a profile photo')).toHaveLength(
      offered,
    );
    expect(screen.queryAllByText('Push on likes')).toHaveLength(offered);
  });
});
