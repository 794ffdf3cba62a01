import type { BrandCategory } from './types';

export const SHOPS_AND_TRAVEL: BrandCategory = {
  keywords: 'giftcard prize refund reward rewards voucher',
  brands: [
    {
      title: 'Airbnb',
      names: 'airbnb',
      domains: 'airbnb.com airbnb.io airbnb.org airbnb.design airbnb.tech abnb.me muscache.com',
    },
    {
      title: 'Alibaba',
      names: 'alibaba',
      domains: 'alibaba.com alibabacloud.com alibabagroup.com alicdn.com',
    },
    {
      title: 'AliExpress',
      names: 'aliexpress',
      domains: 'aliexpress.com aliexpress.us aliexpress-media.com',
    },
    {
      title: 'Allegro',
      names: 'allegrolokalnie',
      ambiguousNames: 'allegro',
      domains: 'allegro.pl allegrolokalnie.pl allegroimg.com',
    },
    {
      title: 'Amazon',
      names: 'amazon',
      domains: `amazon.com amazon.co.jp amazon.co.uk amazon.com.be amazon.de amazon
        amazon.jobs amazon.science a.co aboutamazon.com amazonpay.com amazonprime.com
        amazonwebservices.com payments-amazon.com amazonpay.in amazonpayments.com
        amazonservices.com amzn.asia amzn.com amzn.eu amzn.to aws media-amazon.com
        primevideo.com ssl-images-amazon.com images-amazon.com`,
    },
    { title: 'Best Buy', names: 'bestbuy', domains: 'bestbuy.com bbystatic.com' },
    { title: 'Booking.com', names: 'bookingcom', domains: 'booking.com bstatic.com' },
    { title: 'Costco', names: 'costco', domains: 'costco.com' },
    { title: 'Coupang', names: 'coupang', domains: 'coupang.com coupang.jobs coupa.ng' },
    {
      title: 'eBay',
      names: 'ebay',
      domains: `ebay.com ebay.co.uk ebay.de ebay.to ebay.us ebayimg.com ebayinc.com
        ebaystatic.com`,
    },
    { title: 'Etsy', names: 'etsy', domains: 'etsy.com etsy.me etsystatic.com' },
    { title: 'Expedia', names: 'expedia', domains: 'expedia.com' },
    { title: 'Flipkart', names: 'flipkart', domains: 'flipkart.com flipkart.net fkrt.it' },
    { title: 'Home Depot', names: 'homedepot', domains: 'homedepot.com' },
    { title: 'IKEA', names: 'ikea', domains: 'ikea.com ikea.net' },
    {
      title: 'Kleinanzeigen',
      ambiguousNames: 'kleinanzeigen',
      domains: 'kleinanzeigen.de ebay-kleinanzeigen.de',
    },
    { title: 'Lazada', names: 'lazada', domains: 'lazada.com lazada.sg' },
    { title: 'Leboncoin', names: 'leboncoin', domains: 'leboncoin.fr leboncoin.info' },
    { title: 'Lidl', names: 'lidl', domains: 'lidl.com lidl.de lidl' },
    { title: 'Marktplaats', ambiguousNames: 'marktplaats', domains: 'marktplaats.nl' },
    {
      title: 'Mercado Libre',
      names: 'mercadolibre mercadolivre',
      domains: 'mercadolibre.com mercadolivre.com mercadolivre.com.br mlstatic.com',
    },
    { title: 'Mercari', names: 'mercari', domains: 'mercari.com mercari.jp' },
    { title: 'OLX', names: 'olx', domains: 'olx.com olx.pl olx.com.br' },
    {
      title: 'Rakuten',
      names: 'rakuten',
      domains: `rakuten.co.jp rakuten.com rakuten.tv rakuten.today rakuten-bank.co.jp
        rakuten-card.co.jp r10.to`,
    },
    { title: 'Shein', names: 'shein', domains: 'shein.com shein.top' },
    { title: 'Shopee', names: 'shopee', domains: 'shopee.com shopee.sg shope.ee shp.ee' },
    {
      title: 'Shopify',
      names: 'shopify',
      domains: `shopify.com myshopify.com shopifyapps.com shopify.dev shopify.engineering
        shop.app`,
    },
    { title: 'Taobao', names: 'taobao', domains: 'taobao.com tb.cn' },
    { title: 'Temu', names: 'temu', domains: 'temu.com temu.to' },
    { title: 'Tesco', names: 'tesco', domains: 'tesco.com tescobank.com tescomobile.com' },
    { title: 'Ticketmaster', names: 'ticketmaster', domains: 'ticketmaster.com ticketmaster.net' },
    { title: 'Uber', names: 'ubereats', ambiguousNames: 'uber', domains: 'uber.com ubereats.com' },
    { title: 'Vinted', names: 'vinted', domains: 'vinted.com vinted.net' },
    {
      title: 'Walmart',
      names: 'walmart',
      domains: 'walmart.com walmart.io walmart.org walmartimages.com',
    },
    { title: 'Zalando', names: 'zalando', domains: 'zalando.de zalando.com' },
  ],
};
