import type { ProductId } from '@tabimikan/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Product } from '../../platform/billing/store-client';
import { useServices } from '../../platform/services.context';

export type Plans =
  | { kind: 'loading' }
  | { kind: 'unavailable'; reload: () => void }
  | {
      kind: 'loaded';
      products: Product[];
      selectedProduct: Product;
      selectProduct: (productId: ProductId) => void;
    };

export function usePlans(): Plans {
  const { billing } = useServices();
  const [selectedProductId, selectProduct] = useState<ProductId | null>(null);
  const { data: products = [], ...query } = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    retry: false,
    // The store account, and with it the prices, can change between visits.
    gcTime: 0,
  });

  const selectedProduct =
    products.find(({ productId }) => productId === selectedProductId) ?? products[0];
  if (selectedProduct) return { kind: 'loaded', products, selectedProduct, selectProduct };
  if (query.isFetching) return { kind: 'loading' };
  return { kind: 'unavailable', reload: () => void query.refetch() };
}
