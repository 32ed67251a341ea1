export { NearYouSheet as default } from '@/near-you/components/NearYouSheet';
