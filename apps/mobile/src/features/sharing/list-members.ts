import type { Member } from '@restaurant-list/core/list';
import type { EditableList } from '@restaurant-list/core/sharing';

export function getOwnerAndMembers(list: EditableList): Member[] {
  return [{ id: list.ownerId, displayName: list.ownerName }, ...list.members];
}

export function getMemberName(member: Member, viewerId: string): string {
  return member.id === viewerId ? 'You' : member.displayName || 'Someone';
}
