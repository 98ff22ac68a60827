import { TabScreen } from '../../../ui/tab-screen';

export default function ProfileRoute() {
  return <TabScreen title="Profile">{null}</TabScreen>;
}
