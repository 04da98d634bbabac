export { NoteScreen as default } from '@/components/project/note-screen';
