"""Describes the imported region's stops to the fake."""

from flask import Flask
from sqlalchemy import select

from spokeway.database import db
from spokeway.places.distance import Position, build_sql_distance_m
from spokeway.places.models import City, Place
from spokeway.places.service import build_distance_m
from spokeway.region.service import get_current_region
from spokeway_dev.fake_efa.timetable import FakeStop


def find_region_stop(app: Flask, name_dm: str) -> FakeStop | None:
    query = select(Place).where(Place.stop_id.is_not(None)).limit(1)
    if name_dm.endswith(":WGS84[dd.ddddd]"):
        lon, lat = map(float, name_dm.split(":")[:2])
        query = query.order_by(build_distance_m(Position(lat, lon)))
    else:
        query = query.where(Place.stop_id == name_dm)
    with app.app_context():
        stop = db.session.scalar(query)
        if stop is None:
            return None
        towns = select(City.name).order_by(build_sql_distance_m(City.lat, City.lon, stop))
        town_names = list(db.session.scalars(towns))
        return FakeStop(stop.id, stop.vehicle_types, town_names, get_current_region().timezone)
