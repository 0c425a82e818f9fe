import { Note } from '../../components/Note';

export const FinalNote = () => <Note tone="warning">This contest is final. Reopen it from Results to change it.</Note>;
