import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Utensils from 'lucide-react-native/icons/utensils';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { TabScreen } from '../../ui/tab-screen';
import { DeleteAccountRow } from '../account/delete-account-row';
import { ExportRows } from '../export/export-rows';
import { ImportUsageRow } from '../imports/import-usage-row';
import { PlanSection } from '../premium/plan-section';
import { DisplayNameRow } from '../sharing/display-name-row';
import { SignOutRow } from '../sync/sign-out-row';
import { ProfileSummary } from './profile-summary';

export function ProfileScreen() {
  return (
    <TabScreen title="Profile">
      <ScrollContent>
        <ProfileSummary />
        <Section>
          <Row
            title="Food history"
            leading={<Icon glyph={Utensils} color="tint" />}
            hasChevron
            onPress={() => router.push('/history')}
          />
          <Row
            title="Year in Review"
            leading={<Icon glyph={PartyPopper} color="tint" />}
            hasChevron
            onPress={() => router.push('/year-in-review')}
          />
        </Section>
        <PlanSection />
        <Section title="Import and export">
          <ImportUsageRow />
          <ExportRows />
        </Section>
        <Section title="Account">
          <DisplayNameRow />
          <SignOutRow />
          <DeleteAccountRow />
        </Section>
      </ScrollContent>
    </TabScreen>
  );
}
