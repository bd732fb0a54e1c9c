import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useRuntime } from '../../runtime/hooks';
import {
  Banner,
  Button,
  Column,
  Divider,
  FolderCard,
  Illustration,
  Row,
  Screen,
  Section,
  Sheet,
  Text,
  useIsTextLarge,
} from '../../ui';
import { AboutSection } from '../about/AboutSection';
import { ActionLinkRows } from '../actions/ActionLinkRows';
import { AllGuidesRow } from '../guides/AllGuidesRow';
import { GuideShortcuts } from '../guides/GuideShortcuts';
import { HotlinesLinkRow } from '../hotlines/HotlinesLinkRow';
import { SosSetupRow } from '../sos/SosSetupRow';
import { signOut } from './session';

export const OnboardingScreen = observer(function OnboardingScreen(): ReactElement {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isTextLarge = useIsTextLarge();
  return (
    <Screen
      footer={<Button label={t`Увійти за номером телефону`} onPress={() => navigation.navigate('SignIn')} />}
    >
      {runtime.session.get()?.tokens === null && (
        <Banner
          tone="caution"
          message={t`Сеанс завершився. Увійдіть ще раз, щоб повернутися до своїх розмов.`}
          action={{ label: t`Стерти розмови з телефона`, onPress: () => signOut(runtime) }}
        />
      )}
      <FolderCard label={t`Правовий помічник`}>
        <Row gap="md">
          <Column isFlexible>
            <Text variant="heading">{t`Що каже закон і що робити зараз`}</Text>
          </Column>
          {!isTextLarge && <Illustration icon="scale-balance" width={104} />}
        </Row>
        <Text>{t`Повістка, патруль, звільнення? Запитайте своїми словами й отримайте відповідь із посиланням на статтю.`}</Text>
        <Divider />
        <Text variant="secondary">{t`Це правова інформація від ШІ, а не представництво. Застосунок не замінює адвоката й не є державним сервісом.`}</Text>
      </FolderCard>
      <Section title={t`Терміново, без входу`}>
        <Sheet>
          <GuideShortcuts />
          <AllGuidesRow />
          <HotlinesLinkRow />
        </Sheet>
      </Section>
      <Section title={t`Підготуйтеся заздалегідь`}>
        <Sheet>
          <SosSetupRow />
          <ActionLinkRows />
        </Sheet>
      </Section>
      <AboutSection />
    </Screen>
  );
});
