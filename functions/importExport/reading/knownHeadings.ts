import type {ImportField} from '../../../domain/importExport/importValues';

const CONTACT_HEADINGS =
  'contact|contact name|contact person|attn|联系人|聯絡人|contacto|ansprechpartner|контактное лицо|name|姓名';
const EMAIL_HEADINGS = 'email|email address|contact email|mail|邮箱|电子邮件|電子郵件|correo|почта';
const PHONE_HEADINGS =
  'phone|phone number|contact phone|contact number|telephone|tel|mobile|whatsapp|电话|联系电话|手机|電話|teléfono|telefon|телефон';

/** The headings under which files hold each field, separated by "|", the most specific first. */
export const KNOWN_HEADINGS: Record<ImportField, string> = {
  sku: 'sku|part number|part no|item code|item number|item no|product code|stock code|product id|p_id|article number|产品编号|产品编码|物料编码|货号|料号|料號|编码|编号|código|referencia|artikelnummer|art nr|artikul|teilenummer|артикул|номер производителя|код|code|pn|ref|part|item',
  name: 'name|product name|part name|item name|description|item description|part description|名称|产品名称|品名|名稱|nombre|descripción|bezeichnung|désignation|наименование|название|product',
  unit: 'unit|uom|unit of measure|单位|單位|unidad|einheit|ед изм',
  oemNumbers:
    'oem numbers|oem number|oem no|oem|oe number|oe no|oe|cross references|cross reference|oem号|oe号|原厂编号|equivalencias|оригинальный номер',
  vehicleModels:
    'vehicle models|vehicle model|vehicles|vehicle|car model|applications|application|fitment|适用车型|车型|車型|aplicaciones|fahrzeug|применимость',
  listPrice:
    'list price|price|unit price|sales price|selling price|标价|售价|单价|价格|單價|precio|preis|prix|цена|опт',
  listPriceBreaks: 'price breaks|阶梯价',
  minOrderQuantity:
    'minimum order|moq|minimum order quantity|minimum quantity|min qty|最小起订量|起订量|mindestmenge',
  hsCode: 'hs code|tariff code|海关编码|hs编码|zolltarifnummer|тн вэд',
  origin: 'origin|country of origin|made in|原产地|产地|origen|ursprungsland',
  unitCost:
    'unit cost|cost|cost price|单位成本|成本|成本价|costo|precio costo|precio de costo|einstandspreis|себестоимость',
  lengthCm: 'carton length|carton l|ctn length|length|箱长|外箱长|长',
  widthCm: 'carton width|carton w|ctn width|width|箱宽|外箱宽|宽',
  heightCm: 'carton height|carton h|ctn height|height|箱高|外箱高|高',
  unitsPerCarton:
    'units per carton|pcs per carton|qty per carton|pcs ctn|qty ctn|每箱数量|装箱数|装箱量',
  netKg: 'carton net weight|carton net|net weight|nw|每箱净重|净重',
  grossKg: 'carton gross weight|carton gross|gross weight|gw|每箱毛重|毛重',
  quantity:
    'on hand|opening stock|stock|quantity|qty|期初库存|库存数量|库存|庫存|数量|數量|existencias|cantidad|bestand|menge|остаток|количество',
  warehouse: 'warehouse|仓库|倉庫|almacén|lager',
  assemblySku:
    'product sku|parent sku|assembly sku|parent|assembly|product|成品sku|成品编码|父件编码|成品|sku',
  componentSku:
    'component sku|component|child sku|material sku|material|组件sku|子件编码|物料编码|组件|sku',
  quantityPerUnit:
    'quantity per unit|qty per unit|quantity|qty|usage|单位用量|用量|数量|cantidad|menge|количество',
  stepName: 'step|operation|process|工序',
  companyName:
    'company|company name|customer|customer name|supplier|supplier name|vendor|client|公司|公司名称|客户名称|客户|供应商名称|供应商|empresa|cliente|proveedor|firma|kunde|lieferant|компания|name|名称|nombre|наименование',
  contactName: CONTACT_HEADINGS,
  contactEmail: EMAIL_HEADINGS,
  contactPhone: PHONE_HEADINGS,
  representative: CONTACT_HEADINGS,
  email: EMAIL_HEADINGS,
  phone: PHONE_HEADINGS,
  address: 'address|地址|dirección|adresse|адрес',
  bankDetails: 'bank details|bank account|收款账户|银行账户|银行信息',
  country: 'country|国家|国家地区|國家|país|land|страна',
  channel: 'channel|source|lead source|渠道|来源|canal|источник',
  currency: 'currency|币种|货币|moneda|währung|валюта',
  paymentTerms: 'payment terms|付款条件|付款方式',
  incoterm: 'incoterm|incoterms|trade terms|贸易术语|贸易条款',
  incotermPlace: 'named place|incoterm place|port|指定地点|港口',
  acquisitionSpend: 'acquisition cost|cost|获客成本',
  note: 'note|notes|remark|remarks|comment|comments|备注|備註|notas|bemerkung|примечание',
};
