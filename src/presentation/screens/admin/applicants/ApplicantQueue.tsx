import { LiveList } from '../../../components/states/LiveList';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberServices } from '../../../providers/contexts';
import { ApplicantCard } from './ApplicantCard';

export function ApplicantQueue() {
  const list = useLiveList(useMemberServices().members.watchApplicants());
  return (
    <LiveList
      list={list}
      empty={{
        icon: 'how-to-reg',
        tone: 'success',
        title: 'Nobody is waiting',
        message: 'Residents who ask to join will appear here.',
      }}
      renderRow={applicant => <ApplicantCard key={applicant.id} applicant={applicant} />}
    />
  );
}
