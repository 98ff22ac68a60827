import { activityPageSchema } from '@restaurant-list/core/activity';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../data/app-provider';
import { useUser } from '../../data/collection-hooks';
import { defineAccountValue } from '../../data/storage';
import { getActivityQueryOptions } from './activity-query';

const storedFirstPage = defineAccountValue('activityFirstPage', activityPageSchema);

/** Starts from the first page as it was last received, so Activity is readable offline. */
export function useActivityQuery() {
  const userId = useUser().id;
  const query = useInfiniteQuery({
    ...getActivityQueryOptions(useApi()),
    initialData() {
      const page = storedFirstPage(userId).load();
      return page && { pages: [page], pageParams: [undefined] };
    },
  });
  const firstPage = query.data?.pages[0];
  useEffect(() => {
    if (firstPage) storedFirstPage(userId).save(firstPage);
  }, [firstPage, userId]);
  return query;
}
