import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import type {Profile} from '../../types/account';
import type {MediaStore} from '../../types/media';
import {Avatar} from './Avatar';
import {Divider} from './Card';
import {ListRow} from './ListRow';

interface MemberListProps<Listed> {
  members: Listed[];
  media?: MediaStore;
  renderAction(member: Listed): ReactElement;
  empty: ReactElement;
}

export const MemberList = <Listed extends Profile>({
  members,
  media,
  renderAction,
  empty,
}: MemberListProps<Listed>) =>
  members.length === 0 ? (
    empty
  ) : (
    <FlashList
      data={members}
      keyExtractor={member => member.handle}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={Divider}
      renderItem={({item: member}) => (
        <ListRow
          leading={
            <Avatar
              handle={member.handle}
              url={
                member.avatarPath ? media?.urlFor(member.avatarPath) : undefined
              }
            />
          }
          title={`@${member.handle}`}
          trailing={renderAction(member)}
        />
      )}
    />
  );
