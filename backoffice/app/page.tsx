export { TodoPage as default } from '@/components/todo/todo-page';
