import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArticleId } from '@/domain/guide/guide';
import { IconButton } from '@/ui/icon-button';

export function openGuideArticle(articleId: ArticleId): void {
  router.push({ pathname: '/guide/[articleId]', params: { articleId } });
}

export function GuideButton({ article }: { article: ArticleId }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('guide.open')}
      glyph={CircleQuestionMark}
      onPress={() => openGuideArticle(article)}
    />
  );
}
