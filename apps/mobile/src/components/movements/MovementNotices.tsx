import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { depositSubmission } from '../../features/deposits/application/deposits';
import { movementSubmission } from '../../features/movements/application/movements';
import { UnsettledNotice } from '../submissions/UnsettledNotice';

/** For Home, which is the first screen after every start: what an earlier run left unsettled. */
export function MovementNotices() {
  const navigation = useNavigation();
  useEffect(() => {
    void movementSubmission.restore().then((found) => found && navigation.navigate('SendMovement', {}));
    void depositSubmission.restore().then((found) => found && navigation.navigate('SendDeposit', {}));
  }, [navigation]);
  return (
    <>
      <UnsettledNotice submission={movementSubmission} />
      <UnsettledNotice submission={depositSubmission} />
    </>
  );
}
