import { TabScreen } from '../../../ui/tab-screen';

export default function ListsRoute() {
  return <TabScreen title="Lists">{null}</TabScreen>;
}
