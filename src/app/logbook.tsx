export { NotFoundSheet as default } from '@/ui/NotFoundSheet';
