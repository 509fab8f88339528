import { useEngine, usePorts } from '../../../root/app-context';

export function useDismissNotice(): (noticeId: string) => void {
  const engine = useEngine();
  const { reportError } = usePorts();
  return (noticeId) => void engine.dismissNotice(noticeId).catch(reportError);
}
