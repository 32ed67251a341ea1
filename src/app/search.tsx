export { SearchScreen as default } from '@/search/components/SearchScreen';
