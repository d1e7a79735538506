import { Navigate, Route, Routes } from 'react-router';
import { ConsoleLayout } from './components/layout/ConsoleLayout';
import { AssetsPage } from './pages/AssetsPage';
import { ChatPage } from './pages/ChatPage';
import { EffectsPage } from './pages/EffectsPage';
import { OrdersPage } from './pages/OrdersPage';
import { OverviewPage } from './pages/OverviewPage';
import { PrintPage } from './pages/PrintPage';
import { ProductsPage } from './pages/ProductsPage';
import { SynonymsPage } from './pages/SynonymsPage';
import { TemplatesPage } from './pages/TemplatesPage';

export function ConsoleRoutes() {
  return (
    <Routes>
      <Route element={<ConsoleLayout />}>
        <Route index element={<OverviewPage />} />
        <Route path="orders" element={<OrdersPage />} />
        <Route path="chat/:userId?" element={<ChatPage />} />
        <Route path="templates" element={<TemplatesPage />} />
        <Route path="materials" element={<AssetsPage />} />
        <Route path="effects" element={<EffectsPage />} />
        <Route path="synonyms" element={<SynonymsPage />} />
        <Route path="products" element={<ProductsPage />} />
      </Route>
      <Route path="print/tickets" element={<PrintPage sheet="tickets" />} />
      <Route path="print/pickList" element={<PrintPage sheet="pickList" />} />
      <Route path="*" element={<Navigate to="/" replace />} />
    </Routes>
  );
}
