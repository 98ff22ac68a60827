import { sql, type RawBuilder } from 'kysely';
import { selectListAccess } from '../../access/list-access';

/**
 * A subquery named `sources`: the followed and collaborative lists of `userId`. A follower may know
 * only the owner's name, so `reveals_authors` is false where others add entries too.
 */
export function selectActivitySources(userId: string): RawBuilder<unknown> {
  return sql`(
    select
      lists.id as list_id,
      lists.name as list_name,
      lists.emoji as list_emoji,
      access.role <> 'follower' or not lists.is_collaborative as reveals_authors,
      coalesce(members.since, follows.since, '-infinity') as since,
      coalesce(members.last_seen_at, follows.last_seen_at, lists.owner_last_seen_at, '-infinity')
        as last_seen_at
    from ${selectListAccess(userId)}
    join lists on lists.id = access.list_id
    left join list_members as members on members.list_id = lists.id and members.user_id = ${userId}
    left join follows on follows.list_id = lists.id and follows.user_id = ${userId}
    where access.role = 'follower' or lists.is_collaborative
  ) as sources`;
}
