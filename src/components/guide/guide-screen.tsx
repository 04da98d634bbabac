import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Download from 'lucide-react-native/icons/download';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FileOutput from 'lucide-react-native/icons/file-output';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Ruler from 'lucide-react-native/icons/ruler';
import Satellite from 'lucide-react-native/icons/satellite';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuide } from '@/application/guide/use-guide';
import { searchGuide, type ArticleId } from '@/domain/guide/guide';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import type { Glyph } from '@/ui/icon';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { openGuideArticle } from './guide-button';

const ARTICLE_GLYPHS: Record<ArticleId, Glyph> = {
  'finding-a-parcel': Search,
  coordinates: Crosshair,
  projects: FolderOpen,
  offline: Download,
  'finding-a-corner': Navigation,
  accuracy: Satellite,
  measuring: Ruler,
  'survey-tools': DraftingCompass,
  exporting: FileOutput,
  sharing: Link,
  subscription: BadgeCheck,
};

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const guide = useGuide();
  const [query, setQuery] = useState('');
  const articleIds = searchGuide(guide, query);
  return (
    <Screen title={t('guide.title')}>
      <TextField
        label={t('guide.searchLabel')}
        placeholder={t('guide.searchLabel')}
        isLabelHidden
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {articleIds.length === 0 ? (
        <EmptyState
          glyph={Search}
          title={t('guide.noResults')}
          message={t('guide.noResultsHint')}
        />
      ) : (
        <ListGroup>
          {articleIds.map((articleId) => (
            <ListRow
              key={articleId}
              glyph={ARTICLE_GLYPHS[articleId]}
              title={guide[articleId].title}
              description={guide[articleId].summary}
              onPress={() => openGuideArticle(articleId)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        variant="secondary"
        glyph={MessageCircle}
        label={t('guide.contactSupport')}
        onPress={() => router.push('/support')}
      />
    </Screen>
  );
}
