export { ReportScreen as default } from '@/reports/components/detail/ReportScreen';
