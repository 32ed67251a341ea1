export { NewReportScreen as default } from '@/reports/components/form/NewReportScreen';
