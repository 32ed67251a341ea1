export { LogbookScreen as default } from '@/logbook/components/LogbookScreen';
