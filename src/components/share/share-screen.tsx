import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import { usePublicLinks } from '@/application/share/use-public-links';
import { hasShapes } from '@/domain/shape/load-shapes';
import { LinkButton } from '@/ui/button';
import { QueryFallback } from '@/ui/query-fallback';
import { Text } from '@/ui/text';
import { NoShapesState } from '../export/no-shapes-state';
import { LinkCard } from './link-card';
import { NewLinkScreen } from './new-link-screen';
import { ProjectSubjectRoute, type ProjectSubjectProps } from './project-subject-route';
import { ShareScreenFrame } from './share-screen-frame';

function ProjectLinks({ projectId, subject }: ProjectSubjectProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = usePublicLinks(projectId);
  const links = query.data;
  const [isAddingLink, setIsAddingLink] = useState(false);

  // Offline, the form for a first link would suggest that nothing is public.
  if (!links) {
    return (
      <ShareScreenFrame subtitle={subject.title}>
        {isOnline && <QueryFallback query={query} />}
      </ShareScreenFrame>
    );
  }
  const hasLinks = links.length > 0;
  if (hasLinks && !isAddingLink) {
    return (
      <ShareScreenFrame subtitle={subject.title}>
        <Text color="textSecondary">{t('publicLink.accessNotice')}</Text>
        {links.map((link) => (
          <LinkCard key={link.id} projectId={projectId} link={link} />
        ))}
        <LinkButton
          glyph={Plus}
          label={t('publicLink.createAnother')}
          onPress={() => setIsAddingLink(true)}
        />
      </ShareScreenFrame>
    );
  }
  const showLinks = hasLinks ? () => setIsAddingLink(false) : undefined;
  return hasShapes(subject) ? (
    <NewLinkScreen projectId={projectId} subject={subject} onClose={showLinks} />
  ) : (
    <ShareScreenFrame subtitle={subject.title} onBack={showLinks}>
      <NoShapesState />
    </ShareScreenFrame>
  );
}

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProjectSubjectRoute
      title={t('publicLink.title')}
      renderScreen={(props) => <ProjectLinks {...props} />}
    />
  );
}
