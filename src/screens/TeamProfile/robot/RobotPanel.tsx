import {Panel} from '../../../components/Panel';

interface Props {
  season: number;
  teamNumber: number;
}

export const RobotPanel = ({season}: Props) => (
  <Panel title={`${season} robot`} />
);
