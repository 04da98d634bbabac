import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useGuide } from '@/application/guide/use-guide';
import { ARTICLE_IDS } from '@/domain/guide/guide';
import { LinkButton } from '@/ui/button';
import { Introduction } from '@/ui/introduction';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { NotFoundScreen } from '../shell/not-found-screen';

const paramsSchema = z.object({ articleId: z.enum(ARTICLE_IDS) });

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const guide = useGuide();
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  if (!params) {
    return <NotFoundScreen />;
  }
  const { title, summary, sections } = guide[params.articleId];
  return (
    <Screen title={t('guide.title')}>
      <Introduction title={title} message={summary} />
      {sections.map(({ heading, text }) => (
        <Column key={heading} gap="xs">
          <Text role="heading" variant="section">
            {heading}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
      <LinkButton
        glyph={BookOpen}
        label={t('guide.allArticles')}
        onPress={() => router.dismissTo('/guide')}
      />
    </Screen>
  );
}
