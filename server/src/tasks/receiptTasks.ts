export { renderReceipt } from '../modules/receipts/renderReceipt';
