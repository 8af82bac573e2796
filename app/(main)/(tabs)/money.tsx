export { MoneyScreen as default } from '@/components/money/MoneyScreen';
