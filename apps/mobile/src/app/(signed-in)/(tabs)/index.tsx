import { TabScreen } from '../../../ui/tab-screen';

export default function MapRoute() {
  return <TabScreen title="Map">{null}</TabScreen>;
}
