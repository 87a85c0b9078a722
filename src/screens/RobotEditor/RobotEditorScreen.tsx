export const RobotEditorScreen = () => null;
