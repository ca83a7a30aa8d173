from geoalchemy2 import Geometry, WKBElement
from geoalchemy2.shape import from_shape, to_shape
from shapely import get_coordinates
from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from vereda.geometry import Position, build_polygon
from vereda.models.base import CatalogueEntity

WGS84_SRID = 4326


class Zone(CatalogueEntity):
    __tablename__ = "zone"
    __table_args__ = (Index(None, "org_id", "name", "id"),)

    name: Mapped[str]
    boundary: Mapped[WKBElement] = mapped_column(Geometry("POLYGON", srid=WGS84_SRID))

    @property
    def polygon(self) -> list[Position]:
        """The vertices of `boundary`, without the closing repetition of the first."""
        coordinates = get_coordinates(to_shape(self.boundary)).tolist()
        return [Position(lat=lat, lng=lng) for lng, lat in coordinates[:-1]]

    @polygon.setter
    def polygon(self, vertices: list[Position]) -> None:
        self.boundary = from_shape(build_polygon(vertices), srid=WGS84_SRID)
