import { TabScreen } from '../../../ui/tab-screen';

export default function ActivityRoute() {
  return <TabScreen title="Activity">{null}</TabScreen>;
}
