import { Failure } from '../i18n/Failure';
import { useServices } from '../providers/ServicesProvider';

export function useShareFile(): (uri: string) => Promise<void> {
  const { documents } = useServices();
  return uri =>
    documents.share(uri).catch(error => {
      throw new Failure('report.notShared', error);
    });
}
