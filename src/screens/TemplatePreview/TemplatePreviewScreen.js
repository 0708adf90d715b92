import { useQuery } from '@tanstack/react-query';
import { DocumentScreen } from '../../components/DocumentScreen';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { useDependencies } from '../../hooks/useDependencies';
import { getExampleDocument } from '../../services/timesheetDocuments';

const TITLE = 'Vorschau';

/** Route parameter: the `client` as currently entered, with its `template`. */
export function TemplatePreviewScreen({ route }) {
  const dependencies = useDependencies();
  const query = useQuery({
    queryKey: ['templatePreview', route.key],
    queryFn: () => getExampleDocument(dependencies, route.params.client),
  });
  if (!query.data) {
    return <QueryFallbackScreen query={query} title={TITLE} />;
  }
  return (
    <DocumentScreen
      title={TITLE}
      description="Mit Musterdaten"
      pdfDocument={query.data}
    />
  );
}
